import type { ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Screen } from "@/components/ui/Screen";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useTranslation } from "@/hooks/useTranslation";
import { APP_ICON, APP_VERSION } from "@/services/appInfo";
import { RADII } from "@/themes";
import { LicenceList } from "./LicenceList";

export default function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("about.title")}>
      <View style={styles.identity}>
        <Image source={APP_ICON} alt="" style={styles.icon} />
        <AppText variant="headline">{t("common.appName")}</AppText>
        <AppText color="textSecondary">{t("about.version", { version: APP_VERSION })}</AppText>
      </View>
      <SectionHeading title={t("about.privacyHeading")} />
      <Card>
        <AppText>{t("about.privacyStorage")}</AppText>
        <AppText>{t("about.privacyMicrophone")}</AppText>
        <AppText>{t("about.privacyAnalytics")}</AppText>
      </Card>
      <SectionHeading title={t("about.licencesHeading")} />
      <LicenceList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: 4, paddingVertical: 12 },
  icon: { width: 88, height: 88, marginBottom: 8, borderRadius: RADII.tile },
});
