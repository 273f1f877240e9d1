import { useLinkProps, useRoute } from '@react-navigation/native';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { isOnServer } from '../../platform/firstScreen';

const SPACE_BAR_ROLES = ['checkbox', 'radio', 'tab'];

/** react-native-web lets the space bar press buttons only. */
const pressOnSpace = (onPress) => (event) => {
  if (event.key !== ' ') return;
  event.preventDefault();
  onPress(event);
};

function Surface({ role = 'button', label, disabled, onPress, style, ...props }) {
  const needsSpaceBar = Platform.OS === 'web' && SPACE_BAR_ROLES.includes(role) && !disabled;
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={needsSpaceBar ? pressOnSpace(onPress) : undefined}
      style={({ hovered, pressed }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

function Link({ to, onPress, ...props }) {
  const link = useLinkProps(to);
  function follow(event) {
    onPress?.(event);
    link.onPress(event);
  }
  return <Surface {...props} {...link} onPress={follow} />;
}

function LinkWithin({ setsParams, ...props }) {
  const { name, params } = useRoute();
  const to = { screen: name, params: { ...params, ...setsParams } };
  return <Link {...props} to={to} aria-pressed={undefined} />;
}

/**
 * Anything that can be pressed. With `to={{ screen, params }}` it is a link, on the web an anchor.
 * Where `onPress` only changes the address, `setsParams` says how: until the app runs, it is a link.
 */
export function Touchable({ to, setsParams, ...props }) {
  if (setsParams && isOnServer) return <LinkWithin setsParams={setsParams} {...props} />;
  return to && !props.disabled ? <Link to={to} {...props} /> : <Surface {...props} />;
}

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(0.97)' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
