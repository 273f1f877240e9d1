import { makeStyles, Picture, Row } from '../kit';

function Thumbnails({ urls, label }) {
  const styles = useStyles();
  return (
    <Row wrap gap="xs">
      {urls.map((url) => (
        <Picture key={url} url={url} label={label} size="thumb" style={styles.thumb} />
      ))}
    </Row>
  );
}

/** The FieldTraits of a field that holds one picture's address, or a list of them. */
export const pictureTraits = (label) => ({
  label,
  show(held) {
    const urls = [held ?? []].flat();
    return urls.length > 0 ? <Thumbnails urls={urls} label={label} /> : null;
  },
});

const useStyles = makeStyles(({ radius }) => ({
  thumb: { width: 44, height: 44, borderRadius: radius.sm },
}));
