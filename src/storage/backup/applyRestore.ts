import { createRestoredCopy } from '../../domain/backup/restoredCopy';
import { getFilePaths, type Inspection } from '../../domain/inspection/inspection';
import type { FileSystem } from '../../services/types';
import type { ManagedFiles } from '../managedFiles';
import type { ProgressTracker } from '../progressTracker';
import type { Repository } from '../repository';
import type { StagedRestore } from './stageRestore';

interface ApplyJob {
  fileSystem: FileSystem;
  managedFiles: ManagedFiles;
  repository: Repository;
  progress: ProgressTracker;
  /** Called after each record's write has resolved. */
  onStored: (inspection: Inspection) => void;
}

/**
 * Adds each inspection's files and then its record, so that a kill or a failure leaves it whole or
 * absent. The orphan sweep removes the files of an absent one.
 */
export async function applyRestore(
  { fileSystem, managedFiles, repository, progress, onStored }: ApplyJob,
  { plan, stagingDirectoryUri, stagedFilePaths }: StagedRestore,
  keepBothIds: ReadonlySet<string>,
): Promise<void> {
  const targetPathsBySourcePath = new Map<string, string>();

  async function adoptStagedFile(sourcePath: string, targetPath: string): Promise<void> {
    const stagedUri = stagingDirectoryUri + sourcePath;
    // One entry can serve two records: the phone's, which had lost the file, and a kept copy.
    const earlierTargetPath = targetPathsBySourcePath.get(sourcePath);
    if (earlierTargetPath)
      await fileSystem.copyFile(managedFiles.getUri(earlierTargetPath), stagedUri);
    await managedFiles.adoptFile(stagedUri, targetPath);
    targetPathsBySourcePath.set(sourcePath, targetPath);
    await progress.advance(1);
  }

  async function storeInspection(source: Inspection, target: Inspection): Promise<void> {
    const sourcePaths = getFilePaths(source);
    for (const [index, targetPath] of getFilePaths(target).entries()) {
      const sourcePath = sourcePaths[index];
      if (sourcePath && stagedFilePaths.has(sourcePath))
        await adoptStagedFile(sourcePath, targetPath);
    }
    await repository.writeInspection(target);
    onStored(target);
    await progress.advance(1);
  }

  const conflictCopies = plan.conflicts
    .filter(({ inspection }) => keepBothIds.has(inspection.id))
    .map(({ inspection }) => ({ inspection, needsCopy: true }));
  const additions = [...plan.additions, ...conflictCopies];
  progress.setTotal(stagedFilePaths.size + additions.length);

  for (const filePath of plan.repairedFilePaths) await adoptStagedFile(filePath, filePath);
  for (const { inspection, needsCopy } of additions) {
    await storeInspection(inspection, needsCopy ? createRestoredCopy(inspection) : inspection);
  }
}
