import Constants from "expo-constants";
import { Linking, StyleSheet, View } from "react-native";
import { AboutMark } from "@/home/components/AboutMark";
import { SafetyNoticePoints } from "@/home/components/SafetyNoticePoints";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { DASH } from "@/units/missing";

const SOURCES = [
  {
    title: "Coastline",
    credit: "© OpenStreetMap contributors, Open Database License (ODbL)",
    url: "https://www.openstreetmap.org/copyright",
  },
  {
    title: "GSHHG shorelines",
    credit: "Paul Wessel and Walter H. F. Smith, LGPL",
    url: "https://www.soest.hawaii.edu/pwessel/gshhg/",
  },
  { title: "Place names", credit: "GeoNames, CC BY 4.0", url: "https://www.geonames.org" },
  {
    title: "The server's tide stations",
    credit: "Neaps tide database, CC BY 4.0, and NOAA, public domain. Selected and rounded",
    url: "https://github.com/openwatersio/tide-database",
  },
  {
    title: "TICON-4 tidal constants",
    credit: "Hart-Davis, Dettmering and Seitz (2025), SEANOE, CC BY 4.0, modified",
    url: "https://doi.org/10.17882/109129",
  },
  { title: "S-57 object names", credit: "GDAL, MIT licence", url: "https://gdal.org" },
  {
    title: "Map projections and datums",
    credit: "Derived from the EPSG Dataset, owned by the IOGP, under its terms of use",
    url: "https://epsg.org/terms-of-use.html",
  },
  {
    title: "World Magnetic Model",
    credit: "NOAA and the British Geological Survey, public domain",
    url: "https://www.ncei.noaa.gov/products/world-magnetic-model",
  },
  {
    title: "Inter typeface",
    credit: "The Inter Project Authors, SIL Open Font License 1.1",
    url: "https://github.com/rsms/inter",
  },
  {
    title: "Material Symbols",
    credit: "Google, Apache License 2.0",
    url: "https://fonts.google.com/icons",
  },
];

export function About() {
  return (
    <Sheet title="About" detent="full" parent="/menu">
      <View style={styles.identity}>
        <AboutMark size={64} />
        <View>
          <Text variant="title">Fairlead</Text>
          <Text tone="secondary">Version {Constants.expoConfig?.version ?? DASH}</Text>
        </View>
      </View>
      <Section title="Safety" padded>
        <SafetyNoticePoints />
      </Section>
      <Section title="Data sources and licences">
        {SOURCES.map(({ title, credit, url }) => (
          <Row
            key={title}
            role="link"
            title={title}
            subtitle={credit}
            onPress={() => Linking.openURL(url)}
          >
            <Icon name="link" size={16} tone="secondary" />
          </Row>
        ))}
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.lg, padding: spacing.xs },
});
