// The kit's controls, joined to the enclosing <Form> by `name`.
import { Field, Input, RadioGroup, Segmented, Select, Toggle } from '../kit';
import { MomentInput } from './MomentInput';
import { useFormField } from './useFormField';

export function TextField({ name, ...props }) {
  const { value, onChange, ...field } = useFormField(name);
  return <Input value={String(value ?? '')} onChangeText={onChange} {...field} {...props} />;
}

export const NumberField = (props) => <TextField inputMode="numeric" {...props} />;

export const AmountField = (props) => <NumberField suffix="VT" {...props} />;

/** For a control that draws its own error. */
function Joined({ control: Control, name, ...props }) {
  const { value, error, onChange } = useFormField(name);
  return <Control value={value} error={error} onChange={onChange} {...props} />;
}

export const RadioField = (props) => <Joined control={RadioGroup} {...props} />;

export const SelectField = (props) => <Joined control={Select} {...props} />;

/** Holds "2027-01-11". `min` and `max` are written likewise. */
export const DateField = (props) => <Joined control={MomentInput} mode="date" {...props} />;

/** Holds "08:30". */
export const TimeField = (props) => <Joined control={MomentInput} mode="time" {...props} />;

/** For a control that draws no error. */
function Framed({ control: Control, name, frame, ...props }) {
  const { value, error, onChange } = useFormField(name);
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
