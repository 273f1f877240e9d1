// The kit's controls, joined to the enclosing <Form> by `name`.
import { dotted } from '@lukluk/domain/catalog/wording';
import { formatNumber } from '@lukluk/domain/money/format';
import { formatShopTime, fromShopTime } from '@lukluk/domain/time/shopTime';
import { readAmount } from '@lukluk/domain/validation/typedNumbers';
import { useFormikContext } from 'formik';
import { useLanguage } from '../../stores/preferences';
import { Field, Input, RadioGroup, Segmented, Select, Toggle } from '../kit';
import { MomentInput } from './MomentInput';
import { useEcho } from './useEcho';
import { useFormField } from './useFormField';

/**
 * `partOf` names the field's group, where the form has its label more than once. `none` is the words
 * for a value of null, where that means more than a blank.
 */
export function TextField({ name, partOf, show, none, ...props }) {
  const withSuffix = (text) => (props.suffix && text ? `${text} ${props.suffix}` : text);
  const { value, onChange, ...field } = useFormField(name, {
    label: dotted(partOf, props.label),
    show: (held) => (held === null ? none : withSuffix(show ? show(held) : held)),
  });
  const typing = { value: String(value ?? ''), onChangeText: onChange };
  const echoed = useEcho(typing);
  return <Input {...(useFormikContext().isLong ? echoed : typing)} {...field} {...props} />;
}

function numberText(typed) {
  const { value, fault } = readAmount(String(typed ?? ''));
  return fault ? typed : formatNumber(value);
}

export const NumberField = (props) => (
  <TextField inputMode="numeric" show={numberText} {...props} />
);

export const AmountField = (props) => <NumberField suffix="VT" {...props} />;

const labelAmong = (options) =>
  options && ((value) => options.find((option) => option.value === value)?.label);

/** For a control that draws its own error. */
function Joined({ control: Control, name, show, ...props }) {
  const traits = { label: props.label, show: show ?? labelAmong(props.options) };
  const { value, error, onChange } = useFormField(name, traits);
  return <Control value={value} error={error} onChange={onChange} {...props} />;
}

export const RadioField = (props) => <Joined control={RadioGroup} {...props} />;

export const SelectField = (props) => <Joined control={Select} {...props} />;

/** Holds "2027-01-11". `min` and `max` are written likewise. */
export function DateField(props) {
  const language = useLanguage();
  const show = (date) => date && formatShopTime(fromShopTime(date, 'UTC'), 'date', language);
  return <Joined control={MomentInput} mode="date" show={show} {...props} />;
}

/** Holds "08:30". */
export const TimeField = (props) => <Joined control={MomentInput} mode="time" {...props} />;

/** For a control that draws no error. */
function Framed({ control: Control, name, frame, traits, ...props }) {
  const { value, error, onChange } = useFormField(name, {
    label: props.label,
    show: labelAmong(props.options),
    ...traits,
  });
  return (
    <Field error={error} {...frame}>
      <Control value={value} onChange={onChange} {...props} />
    </Field>
  );
}

export const SwitchField = (props) => <Framed control={Toggle} {...props} />;

export const SegmentedField = ({ label, hideLabel, hint, ...props }) => (
  <Framed control={Segmented} label={label} frame={{ label, hideLabel, hint }} {...props} />
);
