import * as L from "leaflet";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

const API = "https://tile.googleapis.com";
const RETRY_MS = 30_000;
/** Google's tile token lasts two weeks, so renewing it daily is well in time. */
const RENEW_MS = 24 * 3_600_000;

/** Google's API calls the tile token a session. */
const tokenReplySchema = z.object({ session: z.string() });
const viewportSchema = z.object({ copyright: z.string() });

/** Draws Google's map tiles under the markers, if there is a key. Returns whether loading them has failed. */
export function useGoogleTiles(map: L.Map | undefined, key: string | undefined) {
  const { language } = useTranslation().i18n;
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (!map || !key) return;
    const closing = new AbortController();
    let timer: ReturnType<typeof setTimeout>;
    let hide: (() => void) | undefined;

    const open = async () => {
      const token = await fetchTileToken(key, language, closing.signal).catch(() => undefined);
      if (closing.signal.aborted) return;
      hide?.();
      hide = token ? showTiles(map, new URLSearchParams({ session: token, key }).toString()) : undefined;
      setFailed(!token);
      timer = setTimeout(() => void open(), token ? RENEW_MS : RETRY_MS);
    };
    void open();

    return () => {
      closing.abort();
      clearTimeout(timer);
      hide?.();
    };
  }, [map, key, language]);

  return failed;
}

async function fetchTileToken(key: string, language: string, signal: AbortSignal) {
  const { region = "US" } = new Intl.Locale(language).maximize();
  const reply = await fetch(`${API}/v1/createSession?key=${encodeURIComponent(key)}`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ mapType: "roadmap", language, region }),
    signal,
  });
  return tokenReplySchema.parse(await reply.json()).session;
}

/** Google requires its name on the map, and the copyright line of whatever is in view. */
function showTiles(map: L.Map, access: string) {
  const tiles = L.tileLayer(`${API}/v1/2dtiles/{z}/{x}/{y}?${access}`, { maxZoom: map.getMaxZoom(), zIndex: 2 });
  const name = textControl("Google Maps", "google-credit", "bottomleft");
  const copyright = textControl("", "leaflet-control-attribution", "bottomright");
  let asking: AbortController | undefined;

  function credit() {
    asking?.abort();
    asking = new AbortController();
    fetch(`${API}/tile/v1/viewport?${access}&${viewportOf(map)}`, { signal: asking.signal })
      .then(async (reply) =>
        copyright.getContainer()?.replaceChildren(viewportSchema.parse(await reply.json()).copyright),
      )
      // If the request fails, the previous copyright line stays until the map next moves.
      .catch(() => {});
  }

  for (const part of [tiles, name, copyright]) part.addTo(map);
  map.on("moveend", credit);
  credit();

  return () => {
    asking?.abort();
    map.off("moveend", credit);
    for (const part of [tiles, name, copyright]) part.remove();
  };
}

function textControl(text: string, className: string, position: L.ControlPosition) {
  const control = new L.Control({ position });
  control.onAdd = () => Object.assign(L.DomUtil.create("div", className), { textContent: text, translate: false });
  return control;
}

/** Leaflet's longitudes run on past ±180°, and Google's do not. */
function viewportOf(map: L.Map) {
  const bounds = map.getBounds();
  const [northEast, southWest] = [bounds.getNorthEast().wrap(), bounds.getSouthWest().wrap()];
  const [west, east] = bounds.getEast() - bounds.getWest() >= 360 ? [-179.99, 179.99] : [southWest.lng, northEast.lng];
  const [north, south] = [Math.min(northEast.lat, 85), Math.max(southWest.lat, -85)];
  return `zoom=${Math.round(map.getZoom())}&north=${north}&south=${south}&east=${east}&west=${west}`;
}
