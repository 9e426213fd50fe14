/**
 * Returns a `signal` that aborts when `timeoutMs` pass without a call to `restart`, or when
 * `parentSignal` aborts. axios's own timeout spans the whole call, which a large file outlasts.
 */
export function startIdleTimeout(timeoutMs, parentSignal) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, timeoutMs);
  if (parentSignal?.aborted) abort();
  parentSignal?.addEventListener('abort', abort);

  return {
    signal: controller.signal,
    restart() {
      // axios throttles progress events, so the last one can follow the response.
      if (timer === null) return;
      clearTimeout(timer);
      timer = setTimeout(abort, timeoutMs);
    },
    stop() {
      clearTimeout(timer);
      timer = null;
      parentSignal?.removeEventListener('abort', abort);
    },
  };
}
