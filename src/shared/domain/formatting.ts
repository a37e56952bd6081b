/** Whole percent, or undefined when `total` is 0. Multiplying first keeps 23 of 40 at 58. */
export function getPercent(count: number, total: number): number | undefined {
  return total === 0 ? undefined : Math.round((count * 100) / total);
}

export function formatPercent(percent: number | undefined): string {
  return percent === undefined ? '—' : `${percent}%`;
}

export function formatDuration(durationSec: number): string {
  const hours = Math.floor(durationSec / 3600);
  const minutes = Math.floor((durationSec % 3600) / 60);
  const seconds = Math.floor(durationSec % 60);
  if (hours > 0) {
    return `${hours}時間${minutes}分`;
  }
  return minutes > 0 ? `${minutes}分${seconds}秒` : `${seconds}秒`;
}

export function formatCount(count: number): string {
  return count.toLocaleString('ja-JP');
}
