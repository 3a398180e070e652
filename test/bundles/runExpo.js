import { execFileSync } from 'node:child_process';

export function runExpo(...args) {
  execFileSync('npm', ['run', 'expo', '--', ...args], { stdio: 'pipe', encoding: 'utf8' });
}
