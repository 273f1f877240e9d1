import { useState } from 'react';
import { FlatList } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Content, makeStyles } from '../../../components/kit';
import { PhotoRow } from './PhotoRow';
import { PlaceSheet } from './PlaceSheet';

/** Some of a batch's photos, under a `header` that scrolls with them. */
export function PhotoList({ businessId, photos, header, onPlace, onRemove }) {
  const styles = useStyles();
  const [soughtId, setSoughtId] = useState(null);
  const sought = photos.find(
    ({ id, isSending, isAdded }) => id === soughtId && !isSending && !isAdded,
  );
  // They never change, so an upload draws only its own row again.
  const actions = {
    onFind: useLatestCallback(({ id }) => setSoughtId(id)),
    onPlace: useLatestCallback(onPlace),
    onRemove: useLatestCallback(onRemove),
  };
  return (
    <>
      <FlatList
        data={photos}
        renderItem={({ item }) => (
          <Content style={styles.row}>
            <PhotoRow photo={item} businessId={businessId} {...actions} />
          </Content>
        )}
        ListHeaderComponent={<Content style={styles.header}>{header}</Content>}
        // Each row decodes a whole photo.
        windowSize={3}
        initialNumToRender={8}
        tabIndex={0}
      />
      {sought && (
        <PlaceSheet photo={sought} onClose={() => setSoughtId(null)} {...{ businessId, onPlace }} />
      )}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  header: { gap: space.md, paddingTop: space.xs, paddingBottom: space.md },
  row: { paddingBottom: space.sm },
}));
