import type {
  ImportAnswers,
  ImportQuestion,
  ImportResult,
} from '@vms/core/api/history';
import {useState} from 'react';
import {errorMessage} from '../../service/apiError';
import {haptics} from '../../service/haptics';
import {
  confirmImport,
  previewImport,
  questionsIn,
  readHistoryFile,
  type HistoryFile,
} from '../../service/history';
import {pickFile} from '../../service/pickFile';

type Step =
  | {name: 'choose'}
  | {name: 'ask'; file: HistoryFile}
  | {name: 'preview'; file: HistoryFile; result: ImportResult}
  | {name: 'done'; result: ImportResult};

export interface Import {
  step: Step;
  busy: boolean;
  problem?: string;
  /** Every question that this file has raised. */
  questions: ImportQuestion[];
  answers: ImportAnswers;
  chooseFile(): void;
  answer(answers: ImportAnswers): void;
  askAgain(): void;
  /** Previews with the answers so far, and with any `changes` to them. */
  preview(changes?: ImportAnswers): void;
  confirm(): void;
}

/** Choose a file, answer what it leaves unsaid, look at the preview, confirm. */
export function useImport(vehicleId: string): Import {
  const [step, setStep] = useState<Step>({name: 'choose'});
  const [questions, setQuestions] = useState<ImportQuestion[]>([]);
  const [answers, setAnswers] = useState<ImportAnswers>({});
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function attempt(work: () => Promise<void>): Promise<void> {
    setBusy(true);
    setProblem(undefined);
    await work().catch((error: unknown) => setProblem(errorMessage(error)));
    setBusy(false);
  }

  async function show(file: HistoryFile, given: ImportAnswers): Promise<void> {
    try {
      const result = await previewImport(vehicleId, file, given);
      setAnswers(given);
      setStep({name: 'preview', file, result});
    } catch (error) {
      const asked = questionsIn(error);
      if (!asked) throw error;
      setQuestions(earlier => [
        ...earlier.filter(
          ({field}) => !asked.some(each => each.field === field),
        ),
        ...asked,
      ]);
      setStep({name: 'ask', file});
    }
  }

  return {
    step,
    busy,
    problem,
    questions,
    answers,
    chooseFile: () =>
      attempt(async () => {
        const picked = await pickFile();
        if (!picked) return;
        setStep({name: 'choose'});
        setQuestions([]);
        setAnswers({});
        await show(await readHistoryFile(picked), {});
      }),
    answer: given => setAnswers({...answers, ...given}),
    askAgain: () => 'file' in step && setStep({name: 'ask', file: step.file}),
    preview: changes =>
      'file' in step &&
      attempt(() => show(step.file, {...answers, ...changes})),
    confirm: () =>
      'file' in step &&
      attempt(async () => {
        const result = await confirmImport(vehicleId, step.file, answers);
        haptics.success();
        setStep({name: 'done', result});
      }),
  };
}
