import { Text } from './text';

/** An inline message, placed under the control that it is about. */
export function ErrorText({ message }: { message: string }) {
  return (
    <Text role="alert" className="font-semibold text-caption text-error">
      {message}
    </Text>
  );
}
