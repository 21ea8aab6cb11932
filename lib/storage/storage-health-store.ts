import { createStore } from 'zustand/vanilla';

import type { PersistenceState } from './persistent-store';

export type StorageProblem = NonNullable<PersistenceState['loadProblem']> | 'saveFailed';

export interface StorageHealthState<Subject> {
  /** The most urgent problem, and the stores that have it. */
  report: { problem: StorageProblem; subjects: Subject[] } | null;
  flushAll: () => Promise<void>;
  dismissLoadProblems: () => void;
}

interface MonitoredStore {
  getState: () => PersistenceState;
  subscribe: (onChange: () => void) => unknown;
}

const PROBLEMS_BY_URGENCY: StorageProblem[] = ['saveFailed', 'unreadable', 'damaged'];

function hasProblem({ saveStatus, loadProblem }: PersistenceState, problem: StorageProblem) {
  return problem === 'saveFailed' ? saveStatus === 'failed' : loadProblem === problem;
}

/** Summarizes the persistent stores, so that one notice can speak for them all. */
export function createStorageHealthStore<Subject extends string>(
  stores: Record<Subject, MonitoredStore>,
) {
  const allSubjects = Object.keys(stores) as Subject[];

  function createReport(): StorageHealthState<Subject>['report'] {
    const reports = PROBLEMS_BY_URGENCY.map((problem) => ({
      problem,
      subjects: allSubjects.filter((subject) => hasProblem(stores[subject].getState(), problem)),
    }));
    return reports.find(({ subjects }) => subjects.length > 0) ?? null;
  }

  const healthStore = createStore<StorageHealthState<Subject>>((_set, get) => ({
    report: createReport(),
    flushAll: async () => {
      await Promise.all(allSubjects.map((subject) => stores[subject].getState().flush()));
    },
    dismissLoadProblems: () => {
      for (const subject of get().report?.subjects ?? [])
        stores[subject].getState().dismissLoadProblem();
    },
  }));

  for (const subject of allSubjects) {
    stores[subject].subscribe(() => healthStore.setState({ report: createReport() }));
  }
  return healthStore;
}
