#!/usr/bin/env bash
# Runs a command, as root, in a network of its own with no way out, where multicast disturbs nobody.
# DATABASE_URL must name a Unix socket, since no address outside can be reached.
set -euo pipefail

exec unshare --net bash -euc '
  ip link set lo up
  ip link add home type veth peer name wall
  ip address add 192.0.2.1/24 dev home
  ip link set wall up
  ip link set home up
  ip route add 224.0.0.0/4 dev home
  CLOSED_NETWORK_INTERFACE=home exec "$@"' - "$@"
