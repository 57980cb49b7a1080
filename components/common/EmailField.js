import FormTextField from './FormTextField';

/** The `email` field of a form, with the keyboard and autofill hint for an email address. */
export default function EmailField({ label = 'Email address', ...fieldProps }) {
  return (
    <FormTextField
      name="email"
      label={label}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
