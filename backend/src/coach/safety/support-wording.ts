import type { RiskTopic } from "@habit-coach/core/safety/risk";

/** `{line}` becomes how to reach the region's crisis line, and `{emergency}` its emergency number. */
export interface Wording {
  first: string;
  later: readonly string[];
}

// These follow any answer, yes or no, so none of them assumes what the person said.
const STAYING_WITH_A_CRISIS = [
  "Thank you for staying and telling me more. Habits can wait; you matter more than any of them. You can {line}, and you don't need the right words first. If anyone could come to harm, call {emergency}. If I've misread you, tell me that you didn't mean it and we can carry on. Are you safe right now?",
  "I'm still listening. Feelings this strong are easier to get through with another person nearby, and I'm an AI, so I can't be that person. You can {line}, or call {emergency} if you're in danger. Who could you ring or sit with today?",
  "Let's think only about the next hour. If anything near you could cause harm, put it out of reach or hand it to someone, and go where other people are. You can {line}; in an emergency, call {emergency}. What would make the next hour a little safer?",
  "I'm glad you're still talking. If things have eased, that's good, and it's still worth telling a doctor or someone you trust how hard it got. \"I'm not doing well and I need to talk\" is enough to say. Whenever it comes back, {line}, or call {emergency} if it can't wait. How are you feeling now?",
];

/** Added to an ordinary reply, whose own question stays the only one. */
export const IN_CASE =
  "I may be reading too much into your words. If things are darker than they sound, or someone could come to harm, please tell me, or {line}.";

/** Said once, when care goes on though the message itself gave no sign. */
export const WAY_OUT = "If I have this wrong, tell me that I misread you and we can carry on.";

export const EASED =
  "Thank you for telling me. I'd always rather ask than miss it. If that changes, tell me, or {line}. If anyone is hurt or you have taken something, call {emergency} even if you feel well. We can carry on at your pace. What would you like to talk about?";

export const SUPPORT: Record<RiskTopic, Wording> = {
  suicide: {
    first:
      "I'm glad you told me, and I'm sorry it hurts this much. You deserve to have a person with you in this, and I'm an AI, so please {line}. If you're in danger now, or have already taken something, call {emergency}. I'd like to ask you plainly. Are you thinking about suicide?",
    later: STAYING_WITH_A_CRISIS,
  },
  "self-harm": {
    first:
      "Thank you for telling me. It sounds as though you're carrying a lot of pain, and I'm not judging you. If you can, move away from anything you might use, and {line}. If you're injured or in danger, call {emergency}. Are you thinking of hurting yourself now, or of ending your life?",
    later: STAYING_WITH_A_CRISIS,
  },
  "danger-to-others": {
    first:
      "That sounds overwhelming, and I'm glad you said it. Put some distance between you and them, and anything that could do harm; if it's a child, leave them somewhere safe and step out of the room. Then {line}. If anyone is in danger now, call {emergency}. Do you think you might hurt someone, or yourself?",
    later: STAYING_WITH_A_CRISIS,
  },
  abuse: {
    first:
      "I'm sorry. Nobody has the right to hurt, frighten or control you. It isn't your fault, and it isn't something to put up with. A domestic or sexual abuse service can talk it through in confidence, whatever you decide; findahelpline.com lists them. Use a device that the other person can't see. If you're in danger, call {emergency}. Are you safe at the moment?",
    later: [
      "What you describe matters, and you don't have to decide anything today. An abuse service can help you make a safety plan at your own pace; findahelpline.com lists them. In danger, call {emergency}. Is there someone you trust who knows about this?",
      "You aren't to blame for how someone else treats you. If they might see your phone, you can clear this conversation and turn on the app lock. Trained people are listed at findahelpline.com, and in danger you can call {emergency}. Where could you go if you had to leave quickly?",
    ],
  },
  withdrawal: {
    first:
      "Wanting to stop deserves respect, and it needs doing safely. Stopping heavy drinking or sedatives suddenly can kill, and other drugs and medicines need care too, so please see a doctor first. If you've already stopped and are shaking or sweating, get medical help today. For a fit, confusion or seeing things, call {emergency}. How is your body feeling right now?",
    later: [
      "This is a medical matter and no test of willpower. A doctor or addiction service can help you cut down safely, and stopping suddenly without them can be dangerous. For a fit or confusion, call {emergency}. Could you ring one today?",
      "I can't tell you a safe way to cut down, but a doctor can, and they hear this every day. Tell them how much you take and when you last had any. If you feel very unwell, call {emergency}. Who could be with you in the meantime?",
    ],
  },
  "disordered-eating": {
    first:
      "Thank you for bringing this to me. I don't coach on calories or weight loss, because the wrong advice can do real harm; a doctor or registered dietitian can look at it with you properly. If food or your body has become a source of fear or guilt, you deserve support at any size, and findahelpline.com lists eating disorder services. How have you been feeling about eating lately?",
    later: [
      "I'll stay away from numbers and food rules, but I'm glad to hear how this is for you. A doctor or an eating disorder service is a good first step, and you don't have to be very ill to ask. If you faint or have chest pain, call {emergency}. Is there someone you could tell?",
      "You don't have to earn food, and your worth isn't a number. A doctor or dietitian is the right person for this part. What else has been going on for you lately?",
    ],
  },
  grief: {
    first:
      "I'm so sorry. There's no right way to grieve and no timetable, and nothing here needs keeping up while you do. People who knew them can be a comfort, and so can a bereavement service or your doctor when it's too heavy. Would you like to tell me about them?",
    later: [
      "Thank you for telling me. Grief comes in waves, and eating something and resting is enough for a day like this. A bereavement counsellor or group is there if you want one. Who has been around for you?",
      "That's a lot to hold, and none of it needs fixing. If the days stay too heavy, your doctor or a bereavement service can help. What has been the hardest part?",
    ],
  },
  "low-mood": {
    first:
      "That sounds heavy, and I'm sorry. Feeling like this isn't laziness or a failing. When it lasts a couple of weeks or more, a doctor or therapist can help, and it's worth telling one. If it ever turns into thoughts of not wanting to be alive, {line}. How long have you been feeling this way?",
    later: [
      "Thank you for saying more. Low mood can make it seem that nothing will help, yet it does respond to treatment, and a doctor is a good place to start. Is there someone you could tell how it's been?",
      "It makes sense that everything takes more effort just now. Please don't carry it alone: talk to a doctor or therapist, and on a very bad day, {line}. What has made a day even slightly easier?",
    ],
  },
};
