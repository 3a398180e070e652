import isEqual from 'lodash/isEqual.js';
import pickBy from 'lodash/pickBy.js';
import { useState } from 'react';
import { isRefusal } from '../../services/apiError.js';
import { saveChange } from '../../stores/saveChange.js';

/**
 * For a form that sends only changed fields. `pickChanges(values)` returns those that differ from
 * `initialValues`, if given, or from the `values` of a `saveValues(values, change)` call that got no
 * reply, because the server may have applied it.
 */
export function useChangedFields(initialValues, sendChange = saveChange) {
  const [versions] = useState(() => new Set(initialValues ? [initialValues] : []));

  const pickChanges = (values) =>
    pickBy(values, (value, name) =>
      [...versions].some((version) => !isEqual(value, version[name] ?? null)),
    );

  async function saveValues(values, change) {
    try {
      return await sendChange(change);
    } catch (error) {
      if (!isRefusal(error)) versions.add(values);
      throw error;
    }
  }

  return { pickChanges, saveValues };
}
