import { useController } from 'react-hook-form';
import TextField from './TextField';

/**
 * A TextField bound to the field `name` of a react-hook-form `form`.
 *
 * @param {object} props
 * @param {string} [props.nextName] The field that the keyboard's Next key focuses.
 * @param {(text: string) => string} [props.formatText] Reformats the text while it is typed.
 */
export default function FormTextField({ form, name, nextName, formatText, ...fieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const returnKeyProps = nextName
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      }
    : { returnKeyType: 'done' };

  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={(text) => onChange(formatText ? formatText(text) : text)}
      onBlur={onBlur}
      error={error?.message}
      {...returnKeyProps}
      {...fieldProps}
    />
  );
}
