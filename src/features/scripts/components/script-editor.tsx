import { AppText } from '@/components/ui/app-text/app-text';
import { FormFrame } from '@/components/ui/form/form-frame';
import { useForm } from '@/components/ui/form/use-form.hook';
import { inPortal } from '@/components/ui/overlay/in-portal';
import { TextField } from '@/components/ui/text-field/text-field';
import type { Script } from '@/src/domains/library/library.types';
import { lengthCounter, MAX_LENGTH } from '@/src/domains/library/limits';
import { tidyName } from '@/src/domains/library/names';
import { quoteAll } from '@/src/domains/library/text';
import { addScript, updateScript } from '@/src/domains/scripts/script.rules';
import { useSave } from '@/src/domains/store/use-library.hook';
import { useWorkflowNames } from '@/src/domains/workflows/use-workflow.hook';
import { ContentField } from './content-field';

interface ScriptEditorProps {
  /** Without one, the editor makes a new script. */
  script?: Script;
  onClose: () => void;
}

function describeUse(workflows: readonly string[]): string {
  if (workflows.length === 0)
    return 'In no workflow yet. Add it on the Workflow tab to give it a button.';
  const shared = workflows.length > 1 ? ' A change here shows in each of them.' : '';
  return `Used in ${quoteAll(workflows)}.${shared}`;
}

export const ScriptEditor = inPortal(function ScriptEditor({ script, onClose }: ScriptEditorProps) {
  const save = useSave();
  const workflows = useWorkflowNames('script', script?.id ?? '');
  const form = useForm({
    initial: { buttonTitle: script?.buttonTitle ?? '', content: script?.content ?? '' },
    onSave: (draft) =>
      save((library) =>
        script ? updateScript(library, script.id, draft) : addScript(library, draft),
      ),
    onClose,
  });

  return (
    <FormFrame fullScreen title={script ? 'Edit script' : 'New script'} form={form}>
      <TextField
        {...form.field('buttonTitle')}
        {...form.nextGoesTo('content')}
        label="Button title"
        autoFocus={!script}
        counter={lengthCounter(tidyName(form.draft.buttonTitle), MAX_LENGTH.buttonTitle)}
      />
      <ContentField {...form.field('content')} />
      <AppText variant="help" color="quiet">
        {describeUse(workflows)}
      </AppText>
    </FormFrame>
  );
});
