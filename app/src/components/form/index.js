export {
  AmountField,
  DateField,
  NumberField,
  RadioField,
  SegmentedField,
  SelectField,
  SwitchField,
  TextField,
  TimeField,
} from './fields';
export { useFieldTraits } from './fieldTraits';
export { DraftOffer, Form } from './Form';
export { FormPart } from './FormPart';
export { MomentInput } from './MomentInput';
export { SubmitButton } from './SubmitButton';
export { useEcho } from './useEcho';
export { useForm } from './useForm';
export { useFormField } from './useFormField';
