import type { ReactElement } from "react";

import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

export interface Action {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  title: string;
  actions: Action[];
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {actions.map(({ label, icon, onPress, isDestructive }) => (
        <ListRow
          key={label}
          title={label}
          icon={icon}
          tone={isDestructive ? "danger" : undefined}
          hasChevron={false}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
