import path from 'node:path';

import { parse } from 'plist';

import { readText } from './project';

/** The fields of project.pbxproj objects that the checks read. Other objects are named by id. */
interface ProjectObject {
  isa: string;
  path?: string;
  children?: string[];
  files?: string[];
  fileRef?: string;
  buildSettings?: Record<string, string>;
}

type ProjectObjects = Record<string, ProjectObject>;

export function readPlist<Contents = Record<string, unknown>>(filePath: string): Contents {
  return parse(readText(filePath)) as Contents;
}

function readObjects(): ProjectObjects {
  return readPlist<{ objects: ProjectObjects }>('ios/Fullrep.xcodeproj/project.pbxproj').objects;
}

function resolvePath(objects: ProjectObjects, id: string): string {
  const groupId = Object.keys(objects).find(key => objects[key].children?.includes(id));
  const directory = groupId === undefined ? 'ios' : resolvePath(objects, groupId);
  return path.posix.join(directory, objects[id].path ?? '');
}

/** Returns the repository paths of the files in the app target's `phase`. */
export function listBuildPhaseFiles(phase: 'Sources' | 'Resources'): string[] {
  const objects = readObjects();
  return Object.values(objects)
    .filter(({ isa }) => isa === `PBX${phase}BuildPhase`)
    .flatMap(({ files }) => files ?? [])
    .flatMap(buildFileId => objects[buildFileId].fileRef ?? [])
    .map(fileId => resolvePath(objects, fileId));
}

/** Returns the distinct values of the setting `name` across all build configurations. */
export function listBuildSettingValues(name: string): string[] {
  const values = Object.values(readObjects()).flatMap(object => object.buildSettings?.[name] ?? []);
  return [...new Set(values)];
}
