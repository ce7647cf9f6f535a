// A closed page runs nothing.
export const scheduleBackgroundWork = async () => false;
export const registerHeadlessWork = () => {};
