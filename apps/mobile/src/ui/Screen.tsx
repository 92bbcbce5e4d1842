import { createContext, use, type ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Header, type HeaderProps } from "./Header";
import { themedStyles } from "./theme";

/** Every screen shows this right under its header. The app puts the connection bar here. */
export const UnderHeader = createContext<ReactNode>(null);

export interface ScreenProps extends HeaderProps {
  children: ReactNode;
}

export function Screen({ children, ...header }: ScreenProps) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Header {...header} />
      <SafeAreaView edges={["left", "right"]} style={styles.body}>
        {use(UnderHeader)}
        {children}
      </SafeAreaView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  body: { flex: 1 },
}));
