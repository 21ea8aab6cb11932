import { expect, it, vi } from 'vitest';

import { createStandInAppLifecycle } from '@/dev/stand-ins/app-lifecycle';
import { createAppLifecycle } from '@/lib/platform/app-lifecycle';

import { describeContract } from './describe-contract';
import { createFakeAppState } from './fakes/libraries';

describeContract(
  'AppLifecycle',
  {
    production: (switches) => createAppLifecycle(createFakeAppState(switches)),
    standIn: createStandInAppLifecycle,
  },
  (setUp) => {
    it.each([false, true])(
      'reports each transition from isInBackground %s once, until unsubscribed',
      (isInBackground) => {
        const [appLifecycle, switches] = setUp({ isInBackground });
        const onChange = vi.fn();
        const unsubscribe = appLifecycle.subscribe(onChange);

        switches.setState({ isInBackground: !isInBackground });
        switches.setState({ isInBackground });
        unsubscribe();
        switches.setState({ isInBackground: !isInBackground });

        expect(onChange.mock.calls).toEqual([[!isInBackground], [isInBackground]]);
      },
    );
  },
);
