import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../i18n/failures';
import { pickPicture } from '../../platform/pickPicture';
import { ActionButton } from '../kit/ActionButton';
import { Avatar, GlyphDisc } from '../kit/Avatar';
import { FieldFrame, type FieldProps } from '../kit/FieldFrame';
import { Column, Row } from '../kit/Layout';

const SIZE = 72;

interface PictureFieldProps extends Omit<FieldProps<string | null>, 'label'> {
  kind: 'photo' | 'logo';
  /** Gives the initials while there is no picture. */
  name: string;
  savedUrl?: string | null;
}

/** Its value is a picture on the device that is yet to be uploaded. */
export function PictureField({ kind, name, savedUrl, value, onChange, error }: PictureFieldProps): ReactNode {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<string | null>(null);
  const [busy, setBusy] = useState(false);
  const url = value ?? savedUrl;

  const pick = (): void => {
    setFailure(null);
    setBusy(true);
    pickPicture()
      .then(
        (uri) => uri && onChange(uri),
        (reason: unknown) => setFailure(describeFailure(reason)),
      )
      .finally(() => setBusy(false));
  };

  return (
    <FieldFrame error={failure ?? error}>
      <Row gap={16}>
        {url || name.trim() ? (
          <Avatar name={name.trim()} url={url} size={SIZE} />
        ) : (
          <GlyphDisc icon="image-outline" size={SIZE} />
        )}
        <Column grow>
          <ActionButton
            small
            kind="grey"
            icon="camera-outline"
            label={t(`profile.choosePicture.${kind}`)}
            busy={busy}
            onPress={pick}
          />
        </Column>
      </Row>
    </FieldFrame>
  );
}
