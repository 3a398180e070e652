#!/bin/sh
# Starts the server with the memory settings that a running process cannot change.

# Left alone, glibc raises this threshold after freeing a large buffer, and then keeps such buffers'
# memory in an arena for each thread instead of returning it.
export MALLOC_MMAP_THRESHOLD_=131072 MALLOC_ARENA_MAX=2

# Half of V8's young generation. A smaller one collects often enough to slow payments.
exec node --max-semi-space-size=8 "$(dirname "$0")/start.js"
