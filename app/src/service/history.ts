import {
  exportHistory,
  historyRefusals,
  importHistory,
  MAX_HISTORY_BYTES,
  MAX_HISTORY_MEGABYTES,
  type AnswerNeeded,
  type ImportAnswers,
  type ImportQuestion,
  type ImportResult,
} from '@vms/core/api/history';
import {t} from '../i18n';
import {PlainError, refusalOf} from './apiError';
import {syncNow, syncSoon} from './garage/sync';
import {callApi} from './http';
import type {PickedFile} from './pickFile';
import {shareCsv} from './shareCsv';

export interface HistoryFile {
  name: string;
  bytes: Uint8Array;
}

function checkSize(bytes: number | null): void {
  if (bytes !== null && bytes > MAX_HISTORY_BYTES)
    throw new PlainError(
      t('history.too_large', {megabytes: MAX_HISTORY_MEGABYTES}),
    );
}

/** The server decodes the bytes, since a phone cannot tell their encoding. */
export async function readHistoryFile({
  name,
  size,
  read,
}: PickedFile): Promise<HistoryFile> {
  checkSize(size);
  const bytes = await read().catch(() => {
    throw new PlainError(t('history.cannot_open'));
  });
  checkSize(bytes.length);
  if (bytes.length === 0) throw new PlainError(t('history.empty_file'));
  return {name, bytes};
}

export function questionsIn(error: unknown): ImportQuestion[] | undefined {
  const refusal = refusalOf(error);
  return refusal?.code === historyRefusals.answer_needed.code
    ? (refusal.extra as Partial<AnswerNeeded> | undefined)?.questions
    : undefined;
}

export async function previewImport(
  id: string,
  {bytes}: HistoryFile,
  answers: ImportAnswers,
): Promise<ImportResult> {
  // The vehicle, or its latest readings, may so far be only on this phone.
  await syncNow();
  return callApi(importHistory, {
    params: {id},
    query: {...answers, dry_run: true},
    body: bytes,
  });
}

export function confirmImport(
  id: string,
  {bytes}: HistoryFile,
  answers: ImportAnswers,
): Promise<ImportResult> {
  // Also after a lost reply, since the rows may have been added.
  return callApi(importHistory, {
    params: {id},
    query: answers,
    body: bytes,
  }).finally(syncSoon);
}

export async function shareHistory(id: string, vehicle: string): Promise<void> {
  await syncNow();
  const csv = await callApi(exportHistory, {params: {id}});
  const name = t('history.file_name', {vehicle}).replace(
    /[\\/:*?"<>|\s]+/g,
    ' ',
  );
  // Excel needs the byte-order mark, and reading the reply as text may have dropped it.
  await shareCsv(name.trim(), csv.replace(/^\ufeff?/, '\ufeff'));
}
