import { type Href, router } from "expo-router";
import { StorageBanner } from "@/settings/components/StorageBanner";
import type { IconName } from "@/ui/icons";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";

interface MenuEntry {
  title: string;
  icon: IconName;
  href: Href;
}

/** A feature joins the menu with a line here. Each inner list is one group. */
const MENU: MenuEntry[][] = [
  [
    { title: "Weather files", icon: "wind", href: "/weather" },
    { title: "Routing", icon: "route", href: "/routing" },
    { title: "Anchor alarm", icon: "anchor", href: "/anchor" },
    { title: "Instruments", icon: "gauge", href: "/instruments" },
    { title: "Layers", icon: "layers", href: "/layers" },
  ],
  [
    { title: "Position source", icon: "follow", href: "/position" },
    { title: "Boat", icon: "boat", href: "/boat" },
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
          {group.map(({ title, icon, href }) => (
            <Row
              key={title}
              title={title}
              icon={icon}
              chevron
              onPress={() => router.navigate(href)}
            />
          ))}
        </Section>
      ))}
    </Sheet>
  );
}
