import type { Post } from '@core/api/posts';
import { useState, type ReactNode } from 'react';

import { ConfirmSheet, MenuGroup, MenuRow, Sheet, toast } from '@/components';
import { useMe } from '@/features/account';
import { BlockSheet } from '@/features/profiles';

import { useDeletePost } from '../hooks/items';

interface Props {
  /** Null while it is closed. */
  readonly post: Post | null;
  readonly onClose: () => void;
}

/** What can be done about a post: delete one's own, and report or block on another's. */
export function PostMenu({ post, onClose }: Props): ReactNode {
  const isOwn = useMe().data?.id === post?.authorId;
  const [step, setStep] = useState<'menu' | 'delete' | 'report' | 'block'>('menu');
  const deletion = useDeletePost();
  const at = (name: typeof step): Post | null => (step === name ? post : null);
  const close = (): void => {
    onClose();
    setStep('menu');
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
  return (
    <>
      <Sheet
        open={at('menu') !== null}
        title={isOwn ? 'Your post' : `Post by @${post?.author.handle}`}
        onClose={close}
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
    </>
  );
}
