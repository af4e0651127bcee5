/**
 * Names `task(input, signal)`, exported by the module at `moduleUrl`, for `disks.run`. Its input and
 * result are copied between processes, and errors keep their class only if it is in `errorTypes`.
 * A result that is a Buffer arrives as a list of Buffers.
 *
 * How long it `waits` for a silent disk:
 * - `briefly`: a few seconds, and not at all once the disk is late.
 * - `forWaking`: a few seconds each time, since a late disk may be spinning up.
 * - `long`: as long as a player's buffer may last.
 */
export const diskTask = (
  moduleUrl,
  task,
  { waits = 'briefly', errorTypes = [] } = {},
) => ({ moduleUrl, name: task.name, waits, errorTypes });
