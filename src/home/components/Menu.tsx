import { type Href, router } from "expo-router";
import { FeatureRow } from "@/account/components/FeatureRow";
import type { Feature } from "@/account/tiers";
import { StorageBanner } from "@/settings/components/StorageBanner";
import type { IconName } from "@/ui/icons";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";

interface MenuEntry {
  title: string;
  icon: IconName;
  href: Href;
  /** Needed where the sheet belongs to the full tier. */
  feature?: Feature;
}

/** A feature joins the menu with a line here. Each inner list is one group. */
const MENU: MenuEntry[][] = [
  [
    { title: "Weather files", icon: "wind", href: "/weather" },
    { title: "Chart library", icon: "chart", href: "/charts" },
    { title: "Waypoints", icon: "pin", href: "/waypoints" },
    { title: "Routes", icon: "flag", href: "/routes", feature: "routes" },
    { title: "Routing", icon: "route", href: "/routing", feature: "routing" },
    { title: "Tides", icon: "waves", href: "/tides", feature: "tides" },
  ],
  [
    { title: "Anchor alarm", icon: "anchor", href: "/anchor" },
    { title: "Instruments", icon: "gauge", href: "/instruments" },
    { title: "Start line", icon: "clock", href: "/startline", feature: "startLine" },
    { title: "AIS targets", icon: "ship", href: "/ais", feature: "ais" },
    { title: "Simulation", icon: "play", href: "/simulation" },
  ],
  [
    { title: "Position source", icon: "follow", href: "/position" },
    { title: "Satellite link", icon: "satellite", href: "/satellite", feature: "satellite" },
    { title: "Boat", icon: "boat", href: "/boat" },
  ],
  [
    { title: "Account", icon: "account", href: "/account" },
    { title: "Settings", icon: "settings", href: "/settings" },
    { title: "About", icon: "info", href: "/about" },
  ],
];

export function Menu() {
  return (
    <Sheet title="Menu">
      <StorageBanner />
      {MENU.map((group) => (
        <Section key={group[0].title}>
          {group.map(({ title, icon, href, feature }) => {
            const row = { title, icon, chevron: true, onPress: () => router.navigate(href) };
            return feature ? (
              <FeatureRow key={title} feature={feature} {...row} />
            ) : (
              <Row key={title} {...row} />
            );
          })}
        </Section>
      ))}
    </Sheet>
  );
}
