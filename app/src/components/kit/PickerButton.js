import { Field, useControlStyles } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Looks like an input, and opens whatever picks its value. */
export function PickerButton({ text, placeholder, icon, disabled, onPress, ...field }) {
  const control = useControlStyles();
  return (
    <Field {...field}>
      <Touchable
        label={`${field.label}: ${text ?? placeholder}`}
        disabled={disabled}
        onPress={onPress}
        style={[control.box, field.error && control.invalid]}
      >
        <Text color={text ? 'ink' : 'muted'} numberOfLines={1} grow>
          {text ?? placeholder}
        </Text>
        <Icon name={icon} size={18} color="muted" />
      </Touchable>
    </Field>
  );
}
