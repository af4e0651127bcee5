/** Presses the repeat button until it shows `mode`. */
export function setRepeat(player, mode) {
  while (player.state.get().repeat !== mode) {
    player.cycleRepeat();
  }
}
