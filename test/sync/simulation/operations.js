import fc from 'fast-check';
import {FAULT_NAMES} from './faults';

const MAX_OPERATION_COUNT = 50;

const clientName = fc.constantFrom('phone', 'tablet');
const userName = fc.constantFrom('phone', 'tablet', 'web');
const category = fc.constantFrom('', 'Work', 'Work/Plans');
// Few values, so that titles collide and users pick the same notes.
const title = fc.constantFrom('Plan', 'Plan?', 'List');
const noteIndex = fc.nat(3);

// Null lets a request succeed.
const faults = fc.array(fc.option(fc.constantFrom(...FAULT_NAMES), {freq: 4}), {
  minLength: 1,
  maxLength: 3,
});

function defineOperation(weight, type, fields) {
  return {
    weight,
    arbitrary: fc.record(
      {type: fc.constant(type), elapsedSeconds: fc.nat(1), ...fields},
      {noNullPrototype: true},
    ),
  };
}

const operation = fc.oneof(
  defineOperation(2, 'createNote', {userName, title, category}),
  defineOperation(7, 'editNote', {
    userName,
    noteIndex,
    editName: fc.constantFrom('appendLine', 'removeLine', 'replaceFirstLine'),
    isEditorLeftOpen: fc.constantFrom(false, false, true),
  }),
  defineOperation(1, 'closeEditor', {userName: clientName}),
  defineOperation(2, 'revertEdit', {userName}),
  defineOperation(2, 'moveNote', {userName, noteIndex, category}),
  defineOperation(1, 'renameNote', {userName, noteIndex, title}),
  defineOperation(1, 'toggleFavourite', {userName, noteIndex}),
  defineOperation(2, 'deleteNote', {userName, noteIndex}),
  defineOperation(2, 'resolveConflict', {
    userName: clientName,
    choice: fc.constantFrom('keepServer', 'keepLocal', 'keepBoth', 'merge'),
  }),
  defineOperation(3, 'runSync', {userName: clientName}),
  defineOperation(6, 'runSync', {userName: clientName, writeFaults: faults}),
  defineOperation(1, 'runSync', {
    userName: clientName,
    writeFaults: faults,
    readFaults: faults,
  }),
  // The sync stays paused after `stepCount` steps, while others go on.
  defineOperation(3, 'runSync', {userName: clientName, stepCount: fc.nat(8)}),
  defineOperation(2, 'killApp', {userName: clientName, stepCount: fc.nat(8)}),
);

export const operationSequence = fc.array(operation, {
  maxLength: MAX_OPERATION_COUNT,
  size: 'max',
});
