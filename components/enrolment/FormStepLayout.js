import Button from '../common/Button';
import ScreenLayout from '../common/ScreenLayout';
import TextButton from '../common/TextButton';

/** The frame of a step with a `form`. Continue validates the form, and "Do this later" does not. */
export default function FormStepLayout({ header, form, onContinue, children }) {
  return (
    <ScreenLayout
      header={header}
      footer={<Button label="Continue" onPress={form.handleSubmit(onContinue)} />}
    >
      {children}
      <TextButton label="Do this later" onPress={onContinue} />
    </ScreenLayout>
  );
}
