import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useAccount } from "../../hooks/useAccount";
import { useAsyncAction, type AsyncAction } from "../../hooks/useCommand";
import { useServerQuery } from "../../hooks/useQueries";
import { createContext, type ServerContext } from "../../services/context";
import { createStyles, radius } from "../../theme";
import { QueryView } from "../layout";
import { Button, Column, Icon, IconButton, ListRow, Row, Sheet, Touchable } from "../ui";

const THUMBNAIL_SIZE = 88;

interface ListedFile {
  key: string;
  fileName: string;
  mime: string;
  getUri: (context: ServerContext) => Promise<string>;
  onRemove?: () => unknown;
}

function useShareAction({ getUri, mime }: ListedFile): AsyncAction<[], void> {
  const account = useAccount();
  return useAsyncAction(async () => account.adapters.system.shareFile(await getUri(createContext(account)), mime));
}

function PhotoThumbnail({ file }: { file: ListedFile }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const uriQuery = useServerQuery(["getUri", file.key], file.getUri);
  const shareAction = useShareAction(file);
  const footer = (
    <Row isWrapping>
      {file.onRemove && <Button label={t("common.remove")} variant="danger" isFlexible onPress={file.onRemove} />}
      <Button label={t("common.files.share")} variant="secondary" isFlexible onPress={shareAction.run} />
    </Row>
  );
  // The files are already on disk, where sign-out deletes them, so expo-image must not keep copies.
  return (
    <>
      <Touchable
        aria-label={t("common.files.open", { name: file.fileName })}
        onPress={() => setIsOpen(true)}
        style={styles.thumbnail}
      >
        {uriQuery.data ? (
          <Image source={uriQuery.data} cachePolicy="memory" style={styles.thumbnail} />
        ) : (
          <Icon name={uriQuery.error ? "cloud-off" : "image"} size={24} />
        )}
      </Touchable>
      {isOpen && (
        <Sheet title={file.fileName} onClose={() => setIsOpen(false)} footer={footer}>
          <QueryView query={uriQuery}>
            {(uri) => (
              <Image
                source={uri}
                cachePolicy="memory"
                contentFit="contain"
                accessibilityLabel={file.fileName}
                style={styles.photo}
              />
            )}
          </QueryView>
        </Sheet>
      )}
    </>
  );
}

function DocumentRow({ file }: { file: ListedFile }): ReactElement {
  const { t } = useTranslation();
  const shareAction = useShareAction(file);
  return (
    <Row>
      <Column isFlexible>
        <ListRow
          title={file.fileName}
          icon="picture-as-pdf"
          hasChevron={!file.onRemove}
          accessory={shareAction.isRunning && <ActivityIndicator />}
          onPress={shareAction.run}
        />
      </Column>
      {file.onRemove && (
        <IconButton
          icon="delete-outline"
          label={t("common.removeItem", { name: file.fileName })}
          onPress={file.onRemove}
        />
      )}
    </Row>
  );
}

/** Photos as thumbnails and documents as rows; each opens on a tap. */
export function FileList({ files }: { files: ListedFile[] }): ReactElement {
  const photos = files.filter((file) => file.mime.startsWith("image/"));
  const documents = files.filter((file) => !photos.includes(file));
  return (
    <>
      {photos.length > 0 && (
        <Row isWrapping>
          {photos.map((file) => (
            <PhotoThumbnail key={file.key} file={file} />
          ))}
        </Row>
      )}
      {documents.map((file) => (
        <DocumentRow key={file.key} file={file} />
      ))}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  thumbnail: {
    alignItems: "center",
    justifyContent: "center",
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  photo: { width: "100%", aspectRatio: 3 / 4 },
}));
