import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { DEFAULT_PORT, DEFAULT_SEND_RATE_HZ } from '@/lib/connection/target';
import { createTargetFormSchema } from '@/lib/connection/target-form';

import { useAppStore } from './use-app-store';

/** The Connection form. It shows the saved target whenever that changes. */
export function useTargetForm() {
  const target = useAppStore('target', ({ value }) => value);
  const network = useAppStore('network', (state) => state.network);
  return useForm({
    resolver: zodResolver(createTargetFormSchema(network)),
    mode: 'onChange',
    values: {
      host: target?.host ?? '',
      port: String(target?.port ?? DEFAULT_PORT),
      sendRateHz: target?.sendRateHz ?? DEFAULT_SEND_RATE_HZ,
    },
  });
}

export type TargetForm = ReturnType<typeof useTargetForm>;
