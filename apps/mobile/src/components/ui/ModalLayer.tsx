import { Overlay, OverlayProvider } from "@gluestack-ui/core/overlay/creator";
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from "react";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column } from "./Stack";
import { createStyles, spacing } from "../../theme";

const FADE_DURATION_MS = 150;

/** The ids of the open layers from bottom to top, and their setter. */
const LayerStackContext = createContext<[string[], Dispatch<SetStateAction<string[]>>]>([[], () => undefined]);

/** Hides `children` from screen readers while a layer covers them. */
export function ModalLayerProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [layerIds, setLayerIds] = useState<string[]>([]);
  return (
    <LayerStackContext value={[layerIds, setLayerIds]}>
      <View style={styles.page}>
        <OverlayProvider>
          {/* In a collapsable view, each change of `aria-hidden` would move the native screens to another parent. */}
          <Column isFlexible collapsable={false} aria-hidden={layerIds.length > 0}>
            {children}
          </Column>
        </OverlayProvider>
      </View>
    </LayerStackContext>
  );
}

/** Keeps the calling component on the layer stack while it is mounted. Returns true under another layer. */
function useIsCovered(): boolean {
  const layerId = useId();
  const [layerIds, setLayerIds] = useContext(LayerStackContext);
  useEffect(() => {
    setLayerIds((ids) => [...ids, layerId]);
    return () => setLayerIds((ids) => ids.filter((id) => id !== layerId));
  }, [layerId, setLayerIds]);
  return layerIds.slice(0, -1).includes(layerId);
}

export interface ModalLayerProps {
  placement: "flex-end" | "center";
  onClose: () => void;
  /** A tap on the backdrop then only hides the keyboard, so it cannot lose typed text. */
  isForm?: boolean;
  children: ReactNode;
}

/**
 * Shows `children` above the app while it is mounted; the backdrop and Android's back button close it.
 * They render in a portal, outside the screen's route and one render late, so a text input must read its value from
 * state inside them or from a form.
 */
export function ModalLayer({ placement, onClose, isForm = false, children }: ModalLayerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCovered = useIsCovered();
  useEffect(() => Keyboard.dismiss(), []);
  // gluestack gives the back button to the dismissable overlay that rendered last, which need not be the top one.
  return (
    <Overlay isOpen isKeyboardDismissable={!isCovered} onRequestClose={onClose}>
      <Animated.View
        entering={FadeIn.duration(FADE_DURATION_MS)}
        style={styles.backdrop}
        role="dialog"
        testID="modal-layer"
        aria-hidden={isCovered}
        onAccessibilityEscape={onClose}
      >
        <Pressable style={StyleSheet.absoluteFill} onPress={isForm ? () => Keyboard.dismiss() : onClose} aria-hidden />
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard covers the home bar, for which a sheet already leaves room.
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.layer, { justifyContent: placement, paddingTop: insets.top + spacing.xxl }]}
        >
          {children}
        </KeyboardAvoidingView>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  layer: { flex: 1, alignItems: "center", pointerEvents: "box-none" },
}));
