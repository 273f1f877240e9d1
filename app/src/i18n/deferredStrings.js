// The namespaces that only deferred screens use travel in their script, not in the first one.
import { i18n } from '.';
import * as en from './en/deferred';
import * as fr from './fr/deferred';

export function addDeferredStrings() {
  for (const [language, namespaces] of Object.entries({ en, fr })) {
    for (const [name, strings] of Object.entries(namespaces)) {
      i18n.addResourceBundle(language, name, strings);
    }
  }
}
