import 'core-js/stable/index.js';

AbortSignal.prototype.throwIfAborted ??= function () {
  if (this.aborted) {
    throw new DOMException('Aborted', 'AbortError');
  }
};
