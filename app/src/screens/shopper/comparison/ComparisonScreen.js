import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { PdfButton } from '../../../components/documents/PdfButton';
import { hasContent, IconButton, PlaceholderScreen, Screen } from '../../../components/kit';
import { useComparison } from '../../../services/comparisons';
import { useRefreshOnFocus } from '../../../services/queries';
import { useReadReceipts } from '../../../services/quotes';
import { AskAnotherButton } from './actions';
import { CardsLayout } from './cards/CardsLayout';
import { ComparisonContext, useJudged } from './ComparisonContext';
import { useMatrixFits } from './matrix/grid';
import { MatrixLayout } from './matrix/MatrixLayout';
import { MixContext, useMixOf } from './mix/MixContext';
import { MixBar } from './mix/mixParts';
import { Sheets } from './sheets/Sheets';

function Comparison({ query }) {
  const { t } = useTranslation('comparisons');
  const sheets = useRef(null);
  const open = useCallback((name, props) => sheets.current.open(name, props), []);
  const comparison = useJudged(query.data, open);
  const mix = useMixOf(comparison);
  const { id, view, offers, requests, chosenRequestId } = comparison;
  const isMatrix = useMatrixFits(offers.length);
  const Layout = isMatrix ? MatrixLayout : CardsLayout;
  useReadReceipts(requests);

  return (
    <ComparisonContext value={comparison}>
      <MixContext value={mix}>
        <Screen
          title={view.title}
          subtitle={view.subtitle}
          footer={mix.isMixing && <MixBar />}
          width={isMatrix ? 'wide' : 'regular'}
          scroll={false}
          onRefresh={isMatrix ? query.refetch : undefined}
          actions={
            <>
              {isMatrix && <AskAnotherButton />}
              <PdfButton
                comparisonId={id}
                moves={mix.isMixing ? mix.moves : []}
                iconOnly={!isMatrix}
              />
              <IconButton
                icon="ellipsis-horizontal"
                label={t('menu.title')}
                onPress={() => open('menu')}
              />
            </>
          }
        >
          {/* A choice starts the page afresh, at the top, where its outcome is. */}
          <Layout key={chosenRequestId} query={query} />
        </Screen>
        <Sheets ref={sheets} />
      </MixContext>
    </ComparisonContext>
  );
}

export function ComparisonScreen({ route }) {
  const { t } = useTranslation('comparisons');
  const query = useComparison(route.params.comparisonId);
  useRefreshOnFocus(query);
  if (hasContent(query)) return <Comparison query={query} />;
  return <PlaceholderScreen query={query} title={t('title')} />;
}
