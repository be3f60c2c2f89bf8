import type { Post } from '@core/api/posts';
import type { Dispatch, ReactNode, SetStateAction } from 'react';

import { ConfirmSheet, MenuGroup, MenuRow, Sheet, toast } from '@/components';
import { useMe } from '@/features/account';
import { BlockSheet } from '@/features/profiles';
import { ReportSheet } from '@/features/reports';

import { useDeletePost } from '../hooks/items';

type Step = 'menu' | 'delete' | 'report' | 'block';

/** The post whose menu is open, and which of its sheets is showing. */
export type OpenMenu = { readonly post: Post; readonly step: Step } | null;

interface Props {
  readonly menu: OpenMenu;
  readonly onChange: Dispatch<SetStateAction<OpenMenu>>;
}

/** What can be done about a post: delete one's own, and report or block on another's. */
export function PostMenu({ menu, onChange }: Props): ReactNode {
  const post = menu?.post ?? null;
  const isOwn = useMe().data?.id === post?.authorId;
  const setStep = (step: Step): void => onChange(post && { post, step });
  const deletion = useDeletePost();
  const at = (step: Step): Post | null => (menu?.step === step ? post : null);
  const close = (): void => {
    onChange(null);
    deletion.reset();
  };
  const remove = (): void => {
    if (!post) return;
    deletion.mutate(post.id, {
      onSuccess() {
        toast.success('Post deleted');
        close();
      },
    });
  };
  const reported = at('report');
  return (
    <>
      <Sheet
        open={at('menu') !== null}
        title={isOwn ? 'Your post' : `Post by @${post?.author.handle}`}
        onClose={() => onChange((now) => (now?.step === 'menu' ? null : now))}
      >
        {isOwn ? (
          <MenuGroup>
            <MenuRow
              destructive
              icon="trash-outline"
              label="Delete post"
              testID="delete-post"
              onPress={() => setStep('delete')}
            />
          </MenuGroup>
        ) : (
          <MenuGroup>
            <MenuRow
              icon="flag-outline"
              label="Report post"
              testID="report-post"
              onPress={() => setStep('report')}
            />
            <MenuRow
              destructive
              icon="ban-outline"
              label={`Block @${post?.author.handle}`}
              testID="block"
              onPress={() => setStep('block')}
            />
          </MenuGroup>
        )}
      </Sheet>
      <ConfirmSheet
        destructive
        open={at('delete') !== null}
        title="Delete this post?"
        message="It will be removed for everyone. This cannot be undone."
        confirmLabel="Delete"
        busy={deletion.isPending}
        error={deletion.error}
        onConfirm={remove}
        onClose={close}
      />
      <BlockSheet person={at('block')?.author ?? null} onClose={close} />
      <ReportSheet target={reported && { type: 'post', id: reported.id }} onClose={close} />
    </>
  );
}
