import { getAllPhotos, getFilePaths } from '../../src/domain/inspection/inspection';
import { createAppStore } from '../../src/store/createAppStore';
import { flushBackgroundWork } from './storeHarness';
import { FORM_COMMANDS, getFormToken, LIST_COMMANDS } from './userCommands';

const WRITE_METHODS = ['setItem', 'removeItem'];

function getEditors({ editor, unfinishedEditors }) {
  return editor ? [editor, ...unfinishedEditors] : unfinishedEditors;
}

function getSnapshotFilePaths(state) {
  return getEditors(state).flatMap(({ photos }) => photos.map(({ filePath }) => filePath));
}

/** Runs user commands against the real store on a fake phone, and checks it after each launch. */
export class Simulation {
  /**
   * The model: for each inspection id, its last acknowledged version and every later one. A launch
   * must load one of them. An undefined version means absent.
   */
  permittedVersions = new Map();
  fault = null;
  callCount = 0;
  isKilled = false;
  rejectsWrites = false;

  constructor(services, inspections) {
    this.services = services;
    this.device = services.device;
    this.device.beforeCall = (call) => this.injectFault(call);
    for (const inspection of inspections) this.permittedVersions.set(inspection.id, [inspection]);
  }

  injectFault({ method }) {
    const faultKind = this.fault?.callIndex === this.callCount ? this.fault.kind : null;
    this.callCount += 1;
    if (faultKind === 'rejectWrites') this.rejectsWrites = true;
    if (faultKind === 'kill') {
      this.isKilled = true;
      this.services.kill();
    }
    if (faultKind === 'fail' || (this.rejectsWrites && WRITE_METHODS.includes(method))) {
      throw new Error(`Injected failure in method=${method}`);
    }
  }

  /** Resolves to the result of `action`, or to undefined if the process is killed first. */
  async runWithFault(fault, action) {
    this.fault = fault;
    this.callCount = 0;
    const result = await Promise.race([action(), this.services.killed]);
    await flushBackgroundWork();
    this.fault = null;
    return result;
  }

  async relaunch(fault = null) {
    this.services = this.services.relaunch();
    this.isKilled = false;
    this.rejectsWrites = false;
    this.store = createAppStore(this.services);
    await this.runWithFault(fault, () => this.store.actions.launch());
    if (this.isKilled || this.store.state.getState().loadStatus === 'failed') {
      return this.relaunch();
    }
    this.verifyLoadedRecords();
    this.verifyFilesExist();
    this.store.state.subscribe((state, previousState) => this.recordVersions(state, previousState));
  }

  recordVersions({ inspections }, { inspections: previousInspections }) {
    for (const inspection of inspections.filter((item) => !previousInspections.includes(item))) {
      const versions = this.permittedVersions.get(inspection.id) ?? [undefined];
      this.permittedVersions.set(inspection.id, [...versions, inspection]);
    }
    for (const { id } of previousInspections) {
      if (!inspections.some((item) => item.id === id)) {
        this.permittedVersions.get(id).push(undefined);
      }
    }
  }

  async runStep({ listCommand, formCommand, index, fault, relaunchFault, shouldRelaunch }) {
    const { actions } = this.store;
    const state = this.store.state.getState();
    const { editor, inspections } = state;
    const inspectionId = editor?.inspectionId ?? inspections[index % inspections.length]?.id;
    const inspection = inspections.find(({ id }) => id === inspectionId);
    const command = editor
      ? FORM_COMMANDS[formCommand]
      : LIST_COMMANDS[inspection ? listCommand : 'createInspection'];

    const result = await this.runWithFault(fault, () =>
      command({ actions, state, inspection, index }),
    );
    if (result === 'saved') {
      this.permittedVersions.set(inspectionId, this.permittedVersions.get(inspectionId).slice(-1));
    }
    if (this.isKilled || shouldRelaunch) await this.relaunch(relaunchFault);
    else this.verifyFilesExist();
  }

  verifyLoadedRecords() {
    const state = this.store.state.getState();
    const { inspections, unreadableInspectionIds } = state;
    for (const [id, versions] of this.permittedVersions) {
      if (unreadableInspectionIds.includes(id)) continue;
      const loaded = inspections.find((inspection) => inspection.id === id);
      expect(versions).toContainEqual(loaded);
      this.permittedVersions.set(id, [loaded]);
    }

    const identifiers = [
      ...inspections.flatMap((inspection) => [inspection, ...inspection.defects]),
      ...inspections.flatMap(getAllPhotos),
    ].map(({ id }) => id);
    const savedText = inspections.map(({ title, defects, checks }) => [title, defects, checks]);
    const formTokens = JSON.stringify(savedText).match(/form-[\da-f-]{36}/g) ?? [];
    expect(identifiers).toEqual([...new Set(identifiers)]);
    expect(formTokens).toEqual([...new Set(formTokens)]);
    for (const editor of getEditors(state)) expect(formTokens).not.toContain(getFormToken(editor));
  }

  getReferencedFilePaths() {
    const state = this.store.state.getState();
    const filePaths = [...state.inspections.flatMap(getFilePaths), ...getSnapshotFilePaths(state)];
    return [...new Set(filePaths)].sort();
  }

  verifyFilesExist() {
    expect(this.device.listFilePaths()).toEqual(
      expect.arrayContaining(this.getReferencedFilePaths()),
    );
  }

  verifyNoOrphans() {
    const filePaths = this.device.listFilePaths().filter((path) => !path.startsWith('recovered/'));
    expect(filePaths).toEqual(this.getReferencedFilePaths());
  }
}
