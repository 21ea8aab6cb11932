import { useRef, useState, type ChangeEvent } from 'react';

import { Button } from '@/components/ui/button';
import { mergeClasses } from '@/components/ui/merge-classes';
import { Text } from '@/components/ui/text';
import type { NamedTrace } from '@/dev/head/stand-in-head';
import { parseTrace } from '@/dev/motion/parse-trace';
import { useStandIns } from '@/dev/page/stand-in-context';

function describeTrace(trace: NamedTrace | null): string {
  if (!trace) return 'Loops a CSV recording, in the format that npm run replay reads.';
  const droppedNote = trace.droppedRowCount > 0 ? `, ${trace.droppedRowCount} dropped` : '';
  return `${trace.name}: ${trace.rows.length} samples${droppedNote}. Start centers on its first pose.`;
}

export function TracePicker() {
  const { head } = useStandIns();
  const inputRef = useRef<HTMLInputElement>(null);
  const [result, setResult] = useState({ message: describeTrace(head.getTrace()), isError: false });

  async function loadTrace({ target: input }: ChangeEvent<HTMLInputElement>) {
    const file = input.files?.[0];
    if (!file) return;
    // Otherwise choosing the same file again, once it is corrected, would fire no event.
    input.value = '';
    try {
      head.setTrace({ ...parseTrace(await file.text()), name: file.name });
      setResult({ message: describeTrace(head.getTrace()), isError: false });
    } catch (error) {
      setResult({
        message: `Can’t play ${file.name}: ${(error as Error).message}.`,
        isError: true,
      });
    }
  }

  return (
    <>
      <Text
        role={result.isError ? 'alert' : 'status'}
        className={mergeClasses(
          'grow text-caption',
          result.isError ? 'text-error' : 'text-subdued',
        )}
      >
        {result.message}
      </Text>
      <Button
        label="Choose a trace file"
        icon="file-chart-outline"
        variant="secondary"
        size="small"
        onPress={() => inputRef.current?.click()}
      />
      <input
        ref={inputRef}
        hidden
        type="file"
        accept=".csv"
        onChange={(event) => void loadTrace(event)}
      />
    </>
  );
}
