const answers = require('../../contract/answers');
const queries = require('../../contract/queries');
const requests = require('../../contract/requests');
const {TIMER_ACTIONS} = require('../../contract/timer');
const {encourage} = require('../services/encouragements');
const meditations = require('../services/meditations');
const {applyTimerEvent} = require('../services/timer');
const {route} = require('./route');

const params = queries.byId;
const onMission = (request, fields) => ({
  ...fields,
  missionId: request.params.id,
  userId: request.user.id,
});
const onMeditation = (request) => ({
  id: request.params.id,
  userId: request.user.id,
});

module.exports = async function missions(app) {
  const {context} = app;

  for (const action of TIMER_ACTIONS) {
    route(app, `POST /missions/:id/${action}`, {
      summary: `Your reading timer: ${action}`,
      params,
      body: requests.timerEvent,
      answer: {200: answers.timer},
      handle: (request) =>
        applyTimerEvent(context, onMission(request, {...request.body, action})),
    });
  }

  route(app, 'GET /missions/:id/meditations', {
    summary: "A mission's meditations, newest first",
    params,
    querystring: queries.page,
    answer: {200: answers.meditations},
    handle: (request) =>
      meditations.listMeditations(context, onMission(request, request.query)),
  });

  route(app, 'POST /missions/:id/meditations', {
    summary: 'Post a meditation',
    params,
    body: requests.newMeditation,
    answer: {201: answers.meditation},
    handle: (request) =>
      meditations.postMeditation(context, onMission(request, request.body)),
  });

  route(app, 'PATCH /meditations/:id', {
    summary: 'Edit a meditation (author only)',
    params,
    body: requests.meditationChanges,
    answer: {200: answers.meditation},
    handle: (request) =>
      meditations.editMeditation(context, {
        ...request.body,
        ...onMeditation(request),
      }),
  });

  route(app, 'DELETE /meditations/:id', {
    summary: 'Delete a meditation (author only)',
    params,
    handle: (request) =>
      meditations.deleteMeditation(context, onMeditation(request)),
  });

  route(app, 'POST /encouragements', {
    summary: 'Encourage a member who has not started, once per mission',
    body: requests.newEncouragement,
    answer: {201: answers.nothing},
    handle: ({user, body}) => encourage(context, {...body, userId: user.id}),
  });
};
