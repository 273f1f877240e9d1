/** What may be copied to another item. A copy of a machine's text would outlive its source. */
export const typedPartOf = (item) => ({
  ...item,
  ...Object.fromEntries((item?.machineFields ?? []).map((field) => [field, null])),
});
