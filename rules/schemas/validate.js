/**
 * The tidied values of a schema's own fields. Throws yup's ValidationError, whose `inner` lists
 * each problem with its `path`. Other keys never reach yup, which trips over "constructor".
 */
export const validate = (schema, input) => {
  const known = {};
  for (const key of Object.keys(schema.fields)) {
    if (input?.[key] !== undefined) known[key] = input[key];
  }
  return schema.validateSync(known, { abortEarly: false, disableStackTrace: true });
};
