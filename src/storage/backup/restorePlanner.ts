import { getContentHash } from '../../domain/contentHash';
import { getFilePaths, type Inspection } from '../../domain/inspection/inspection';
import type { FileSystem } from '../../services/types';
import type { ManagedFiles } from '../managedFiles';
import type { ManifestEntry } from './backupFormat';

export interface PhoneContent {
  inspections: readonly Inspection[];
  unreadableInspectionIds: readonly string[];
  /** The files of unsaved forms. */
  editorFilePaths: readonly string[];
}

interface Addition {
  inspection: Inspection;
  /** True if one of its file paths is taken, so that it can only be added under new ids. */
  needsCopy: boolean;
}

export interface RestoreConflict {
  inspection: Inspection;
  /** Null if the phone has a record with this id that did not load. */
  phoneInspection: Inspection | null;
}

export interface RestorePlan {
  additions: Addition[];
  conflicts: RestoreConflict[];
  /** Inspections that the phone already has, unchanged or as a kept copy. */
  presentCount: number;
  /** Files that a record on the phone has lost and the backup holds. */
  repairedFilePaths: string[];
  /** Files that were already lost when the backup was made. */
  missingFileCount: number;
}

interface RestorePlanner {
  plan: RestorePlan;
  /** The files that `plan` can need, whichever way its conflicts are resolved. */
  neededFilePaths: ReadonlySet<string>;
  addInspection(inspection: Inspection): Promise<void>;
}

function getCopyHashesBySourceId(inspections: readonly Inspection[]): Map<string, string[]> {
  const hashesById = new Map<string, string[]>();
  for (const { restoredFrom } of inspections) {
    if (!restoredFrom) continue;
    const { inspectionId, contentHash } = restoredFrom;
    hashesById.set(inspectionId, [...(hashesById.get(inspectionId) ?? []), contentHash]);
  }
  return hashesById;
}

/** Compares a backup's inspections with the phone's, one at a time. Changes nothing. */
export function createRestorePlanner(
  { fileSystem, managedFiles }: { fileSystem: FileSystem; managedFiles: ManagedFiles },
  phone: PhoneContent,
  backupFiles: readonly ManifestEntry[],
): RestorePlanner {
  const phoneInspectionsById = new Map(phone.inspections.map((record) => [record.id, record]));
  const unreadableIds = new Set(phone.unreadableInspectionIds);
  const copyHashesBySourceId = getCopyHashesBySourceId(phone.inspections);
  const ownedPaths = new Set([
    ...phone.inspections.flatMap(getFilePaths),
    ...phone.editorFilePaths,
  ]);
  const md5ByFilePath = new Map(backupFiles.map(({ name, md5 }) => [name, md5]));
  const neededFilePaths = new Set<string>();
  const plan: RestorePlan = {
    additions: [],
    conflicts: [],
    presentCount: 0,
    repairedFilePaths: [],
    missingFileCount: 0,
  };

  function isPresent(inspection: Inspection, phoneInspection: Inspection | undefined): boolean {
    const copyHashes = copyHashesBySourceId.get(inspection.id) ?? [];
    if (!phoneInspection && copyHashes.length === 0) return false;
    // The usual case, and far cheaper than two digests.
    if (JSON.stringify(phoneInspection) === JSON.stringify(inspection)) return true;
    const contentHash = getContentHash(inspection);
    return (
      copyHashes.includes(contentHash) ||
      (phoneInspection !== undefined && getContentHash(phoneInspection) === contentHash)
    );
  }

  async function isAnyPathTaken(filePaths: readonly string[]): Promise<boolean> {
    for (const filePath of filePaths) {
      if (ownedPaths.has(filePath)) return true;
      // An interrupted restore leaves identical files. Any other may belong to an unreadable record.
      const uri = managedFiles.getUri(filePath);
      const hasFile = await fileSystem.hasFile(uri);
      if (hasFile && (await fileSystem.getMd5(uri)) !== md5ByFilePath.get(filePath)) return true;
    }
    return false;
  }

  async function planRepairs(phoneInspection: Inspection): Promise<void> {
    for (const filePath of getFilePaths(phoneInspection)) {
      if (!md5ByFilePath.has(filePath)) continue;
      if (await fileSystem.hasFile(managedFiles.getUri(filePath))) continue;
      plan.repairedFilePaths.push(filePath);
      neededFilePaths.add(filePath);
    }
  }

  async function addInspection(inspection: Inspection): Promise<void> {
    const phoneInspection = phoneInspectionsById.get(inspection.id);
    if (phoneInspection) await planRepairs(phoneInspection);
    if (isPresent(inspection, phoneInspection)) {
      plan.presentCount += 1;
      return;
    }
    const filePaths = getFilePaths(inspection);
    if (phoneInspection || unreadableIds.has(inspection.id)) {
      plan.conflicts.push({ inspection, phoneInspection: phoneInspection ?? null });
    } else {
      plan.additions.push({ inspection, needsCopy: await isAnyPathTaken(filePaths) });
    }
    for (const filePath of filePaths) {
      ownedPaths.add(filePath);
      if (md5ByFilePath.has(filePath)) neededFilePaths.add(filePath);
      else plan.missingFileCount += 1;
    }
  }

  return { plan, neededFilePaths, addInspection };
}
