// The namespaces that only deferred screens use travel in their script, not in the first one.
import accountsEn from '@lukluk/domain/strings/en/accounts.json';
import accountsFr from '@lukluk/domain/strings/fr/accounts.json';
import appearanceEn from '@lukluk/domain/strings/en/appearance.json';
import appearanceFr from '@lukluk/domain/strings/fr/appearance.json';
import businessesEn from '@lukluk/domain/strings/en/businesses.json';
import businessesFr from '@lukluk/domain/strings/fr/businesses.json';
import changesEn from '@lukluk/domain/strings/en/changes.json';
import changesFr from '@lukluk/domain/strings/fr/changes.json';
import comparisonsEn from '@lukluk/domain/strings/en/comparisons.json';
import comparisonsFr from '@lukluk/domain/strings/fr/comparisons.json';
import deskEn from '@lukluk/domain/strings/en/desk.json';
import deskFr from '@lukluk/domain/strings/fr/desk.json';
import documentsEn from '@lukluk/domain/strings/en/documents.json';
import documentsFr from '@lukluk/domain/strings/fr/documents.json';
import importsEn from '@lukluk/domain/strings/en/imports.json';
import importsFr from '@lukluk/domain/strings/fr/imports.json';
import inventoryEn from '@lukluk/domain/strings/en/inventory.json';
import inventoryFr from '@lukluk/domain/strings/fr/inventory.json';
import listsEn from '@lukluk/domain/strings/en/lists.json';
import listsFr from '@lukluk/domain/strings/fr/lists.json';
import plannerEn from '@lukluk/domain/strings/en/planner.json';
import plannerFr from '@lukluk/domain/strings/fr/planner.json';
import productListEn from '@lukluk/domain/strings/en/productList.json';
import productListFr from '@lukluk/domain/strings/fr/productList.json';
import quotesEn from '@lukluk/domain/strings/en/quotes.json';
import quotesFr from '@lukluk/domain/strings/fr/quotes.json';
import translationEn from '@lukluk/domain/strings/en/translation.json';
import translationFr from '@lukluk/domain/strings/fr/translation.json';
import { addStrings } from '@lukluk/domain/text/i18n';

export function addDeferredStrings() {
  addStrings('accounts', accountsEn, accountsFr);
  addStrings('appearance', appearanceEn, appearanceFr);
  addStrings('businesses', businessesEn, businessesFr);
  addStrings('changes', changesEn, changesFr);
  addStrings('comparisons', comparisonsEn, comparisonsFr);
  addStrings('desk', deskEn, deskFr);
  addStrings('documents', documentsEn, documentsFr);
  addStrings('imports', importsEn, importsFr);
  addStrings('inventory', inventoryEn, inventoryFr);
  addStrings('lists', listsEn, listsFr);
  addStrings('planner', plannerEn, plannerFr);
  addStrings('productList', productListEn, productListFr);
  addStrings('quotes', quotesEn, quotesFr);
  addStrings('translation', translationEn, translationFr);
}
