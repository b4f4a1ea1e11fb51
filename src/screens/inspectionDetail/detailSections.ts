import type { Inspection } from '../../domain/inspection/inspection';

export type DetailSection = 'defects' | 'checks' | 'photos';

export function getSectionOptions({
  defects,
  checks,
  generalPhotos,
}: Inspection): { value: DetailSection; label: string }[] {
  const setCheckCount = checks.filter(({ result }) => result !== null).length;
  return [
    { value: 'defects', label: `Defects ${defects.length}` },
    { value: 'checks', label: `Checks ${setCheckCount}/${checks.length}` },
    { value: 'photos', label: `Photos ${generalPhotos.length}` },
  ];
}
