import type { Job } from '@rtd/core/base/errors';
import { useState } from 'react';

/** Long work: `run((job) => work(job))`, and `{progress && <Progress label="…" {...progress} />}`. */
export function useJob() {
  const [progress, setProgress] = useState<{ fraction: number; onCancel(): void } | null>(null);

  function run<T>(work: (job: Required<Job>) => Promise<T>): Promise<T> {
    const controller = new AbortController();
    const onCancel = () => controller.abort();
    function onProgress(exact: number) {
      const fraction = Math.floor(exact * 100) / 100;
      setProgress((shown) => (shown?.fraction === fraction ? shown : { fraction, onCancel }));
    }
    onProgress(0);
    return work({ signal: controller.signal, onProgress }).finally(() => setProgress(null));
  }

  return { progress, run };
}
