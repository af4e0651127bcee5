function dropUnset(fields, { properties = {}, required = [] } = {}, unset) {
  for (const [name, { nullable }] of Object.entries(properties)) {
    if (fields?.[name] === unset && !nullable && !required.includes(name)) {
      delete fields[name];
    }
  }
}

/**
 * Many clients write an optional field that they leave out as null, or as `?cursor=`.
 * The validator would refuse that, or read the null as false or 0.
 */
export async function dropUnsetFields({
  body,
  query,
  routeOptions: { schema },
}) {
  dropUnset(body, schema?.body, null);
  dropUnset(query, schema?.querystring, '');
}
