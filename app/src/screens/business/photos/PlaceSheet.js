import { readFileName } from '@lukluk/domain/catalog/photos/fileNames';
import { dotted } from '@lukluk/domain/catalog/wording';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../components/catalog/hooks';
import {
  ListGroup,
  ListRow,
  makeStyles,
  NextPageButton,
  Picture,
  QueryState,
  SearchBar,
  Sheet,
  Text,
  useLayout,
} from '../../../components/kit';
import { useOwnProducts } from '../../../services/inventory';
import { useLanguage } from '../../../stores/preferences';

const LONGEST_FIRST_SEARCH = 60;

function firstSearch({ name = '' }) {
  const { subject, isNameless } = readFileName(name);
  return isNameless ? '' : subject.replaceAll('_', ' ').slice(0, LONGEST_FIRST_SEARCH);
}

/** Finds the product of one photo. With nothing typed, it lists those that have none. */
export function PlaceSheet({ businessId, photo, onPlace, onClose }) {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const { isWide } = useLayout();
  const nameOf = useNameOf();
  const [q, setQ] = useState(() => firstSearch(photo.file));
  const products = useOwnProducts(businessId, { q, noPhoto: !q, language: useLanguage() });

  const renderProduct = (product) => (
    <ListRow
      key={product.id}
      title={nameOf(product)}
      subtitle={dotted(product.sku, t('place.photos', { count: product.imageUrls.length }))}
      onPress={() => {
        onPlace(photo, product);
        onClose();
      }}
    />
  );
  return (
    <Sheet title={t('place.title')} onClose={onClose}>
      <Picture url={photo.file.uri} fit="contain" style={styles.picture} />
      <SearchBar
        // A phone's keyboard would cover the first results.
        autoFocus={isWide}
        selectTextOnFocus
        value={q}
        placeholder={t('inventory:filters.search')}
        onSearch={setQ}
      />
      <QueryState query={products}>
        {(found) =>
          found.length > 0 ? (
            <ListGroup>{found.map(renderProduct)}</ListGroup>
          ) : (
            <Text color="muted">{t(q ? 'place.noneFound' : 'place.search')}</Text>
          )
        }
      </QueryState>
      <NextPageButton query={products} variant="secondary" label={t('actions.showMore')} />
    </Sheet>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  picture: { height: 140, borderRadius: radius.md },
}));
