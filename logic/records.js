export const withoutKey = (record, key) => {
  const {[key]: _removed, ...rest} = record;
  return rest;
};

export const filterValues = (record, keep) =>
  Object.fromEntries(Object.entries(record).filter(([, value]) => keep(value)));
