from django.urls import path

from leemark.groups.views import groups, moderation, shares, trophies

urlpatterns = [
    path("groups", groups.GroupListView.as_view()),
    path("groups/join", groups.GroupJoinView.as_view()),
    path("groups/<uuid:groupId>", groups.GroupView.as_view()),
    path("groups/<uuid:groupId>/invite-code", groups.InviteCodeView.as_view()),
    path("groups/<uuid:groupId>/members/<uuid:userId>", groups.MemberView.as_view()),
    path("feed", shares.FeedView.as_view()),
    path("shares", shares.AudienceView.as_view()),
    path("shares/preview", shares.SharePreviewView.as_view()),
    path("shared-catches/<uuid:catchId>/photos/<uuid:photoId>", shares.SharedPhotoView.as_view()),
    path("reports", moderation.ReportView.as_view()),
    path("blocks", moderation.BlockListView.as_view()),
    path("blocks/<uuid:userId>", moderation.BlockView.as_view()),
    path("trophies", trophies.TrophyListView.as_view()),
    path("trophies/celebrations", trophies.TrophyCelebrationView.as_view()),
]
