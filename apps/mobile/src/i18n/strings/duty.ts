import { defineStrings } from "../defineStrings";

export const duty = defineStrings({
  en: {
    on: "On duty",
    off: "Off duty",
    onHint: "You hear your group, and it sees you online.",
    offHint: "No talk or location. Messages arrive only while Push Talk is on screen.",
    offBar: "You're off duty",
    goOn: "Go on duty",
    goOff: "Go off duty",
    notSending: "Off duty: you're not on the map",
    listening: "On duty · listening",
    muted: "On duty · muted",
    paused: "On duty · paused",
    interrupted: "A call or another app has the sound. Talk that you miss is kept.",
    mute: "Mute",
    unmute: "Unmute",
    headset: "Headset button",
    headsetHint: "One press starts a talk and the next ends it.",
    headsetHintIos: "One press starts a talk and the next ends it. Music from other apps stops while this is on.",
    headsetPress: "Press play to start or end a talk",
    battery:
      "Android may stop Push Talk in your pocket to save battery. Set Push Talk to Don't optimise or Unrestricted.",
    openBattery: "Open battery settings",
    suspends:
      "iOS pauses Push Talk soon after you leave it or lock the phone. Talk and announcements then wait until you open it. To keep it running, share your location on the Map and allow it Always.",
    understood: "Got it",
  },
  id: {
    on: "Bertugas",
    off: "Tidak bertugas",
    onHint: "Anda mendengar grup Anda, dan terlihat online.",
    offHint: "Tanpa suara dan lokasi. Pesan hanya masuk saat Push Talk sedang dibuka.",
    offBar: "Anda tidak bertugas",
    goOn: "Mulai bertugas",
    goOff: "Selesai bertugas",
    notSending: "Tidak bertugas: Anda tidak tampil di peta",
    listening: "Bertugas · mendengarkan",
    muted: "Bertugas · dibisukan",
    paused: "Bertugas · dijeda",
    interrupted: "Suara sedang dipakai panggilan atau aplikasi lain. Pembicaraan yang terlewat disimpan.",
    mute: "Bisukan",
    unmute: "Bunyikan",
    headset: "Tombol headset",
    headsetHint: "Tekan sekali untuk mulai bicara, sekali lagi untuk selesai.",
    headsetHintIos:
      "Tekan sekali untuk mulai bicara, sekali lagi untuk selesai. Musik dari aplikasi lain berhenti selama ini aktif.",
    headsetPress: "Tekan putar untuk mulai atau selesai bicara",
    battery:
      "Android bisa menghentikan Push Talk di saku Anda demi menghemat baterai. Setel Push Talk ke Jangan optimalkan atau Tidak dibatasi.",
    openBattery: "Buka pengaturan baterai",
    suspends:
      "iOS menjeda Push Talk tak lama setelah Anda keluar atau mengunci ponsel. Suara dan pengumuman lalu menunggu sampai Anda membukanya. Agar tetap berjalan, bagikan lokasi di Peta dan izinkan Selalu.",
    understood: "Mengerti",
  },
});
